/** Where the local stack is. The script that started it says so, never the app's settings. */
export function stackAddress() {
  if (!process.env.GATEBOARD_STACK) throw new Error('No local stack. Run this through its npm script.');
  return JSON.parse(process.env.GATEBOARD_STACK);
}
