import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { formerValues } from '#rules/request';

/**
 * Screens follow the server, so a pending request can change between an admin reading it and tapping Approve.
 * Gives a function from one of the `requests` to the values that it had when it came on screen, or null if it has them still.
 */
export function useChangedWhileOpen(requests) {
  const isLooking = useIsFocused();
  const firstSeen = useRef(new Map());
  const copyRead = (request) => (isLooking && !request.unsent && firstSeen.current.get(request.id)) || request;
  firstSeen.current = new Map(
    requests.filter(({ status }) => status === 'pending').map((request) => [request.id, copyRead(request)]),
  );

  return (request) => {
    const former = formerValues(copyRead(request), request);
    return Object.keys(former).length > 0 ? former : null;
  };
}
