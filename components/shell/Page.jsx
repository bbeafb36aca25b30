import { ScrollView } from 'react-native';

/** The classes that centre a screen's content and hold it to a readable width, for lists that scroll by themselves. */
export const PAGE_COLUMN = 'w-full max-w-3xl grow self-center';

/** A screen's scrolling body. `flush` is for edge-to-edge form rows. */
export function Page({ flush, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${PAGE_COLUMN} ${flush ? 'pb-4' : 'gap-3 p-3 md:py-6'}`}
      {...props}
    />
  );
}
