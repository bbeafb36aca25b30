import { Link } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { MemberName } from '@/features/requests/FieldValue';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { piecesOf } from './commentText';

function Piece({ text, userId, href, number }) {
  const project = useProject();
  if (userId) {
    return (
      <Text weight="semibold" tone="brandText">
        @<MemberName id={userId} />
      </Text>
    );
  }
  if (!href && !number) return text;
  const way = number
    ? { push: true, href: projectPath(project.id, `requests/${number}`) }
    : { href, target: '_blank', rel: 'noopener noreferrer' };
  return (
    <Link {...way}>
      <Text tone="brandText" className="underline">
        {text}
      </Text>
    </Link>
  );
}

/** A comment's words. Only its mentions, web links, phone numbers and request numbers are more than text. */
export function CommentBody({ body }) {
  return (
    <Text selectable className="overflow-hidden">
      {piecesOf(body).map((piece, index) => (
        <Piece key={index} {...piece} />
      ))}
    </Text>
  );
}

/** The start of the comment that another answers. */
export function Quote({ quote, className = '' }) {
  const words = piecesOf(quote.body.replace(/\s+/g, ' ')).map(({ text, userId }, index) => (
    <Fragment key={index}>
      {userId ? '@' : text}
      {userId && <MemberName id={userId} />}
    </Fragment>
  ));
  return (
    <View className={`border-l-[3px] border-brand bg-page px-2.5 py-1.5 ${className}`}>
      <Text size="caption" weight="semibold" tone="textSoft" numberOfLines={1}>
        Reply to <MemberName id={quote.author_id} />
      </Text>
      <Text size="small" tone="textSoft" numberOfLines={2}>
        {quote.body ? words : 'A deleted comment'}
      </Text>
    </View>
  );
}
