/**
 * The device's side of push. A handler is given the push's `data`, and each `on…` gives the function that stops it.
 * @typedef {object} PushGateway
 * @property {(userId: string) => Promise<{ token: string, platform: string } | null>} register
 * @property {() => Promise<void>} unregister Ends the token, and clears what the device still shows.
 * @property {(handler: Function) => Function} onReceive For a push that comes while the app is open.
 * @property {(handler: Function) => Function} onTap Also given a tap that came before anyone listened.
 * @property {() => Promise<PushPermission>} getPermission
 * @property {() => Promise<PushPermission>} askPermission
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {'granted' | 'askable' | 'blocked' | 'unsupported'} PushPermission
 * Once 'blocked', the system will not ask again, and only its Settings can help.
 */

const nothing = async () => null;
const never = () => () => {};
const unsupported = async () => 'unsupported';

/** For where there is no push. The inbox still has every notice. @type {PushGateway} */
export const noPush = {
  register: nothing,
  unregister: nothing,
  onReceive: never,
  onTap: never,
  getPermission: unsupported,
  askPermission: unsupported,
  openSettings: nothing,
};
