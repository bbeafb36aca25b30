import { Pressable } from 'react-native';

/** Anything that can be pressed: it has a role, and shows the press. */
export function Touch({ className = '', role = 'button', ...props }) {
  return <Pressable role={role} className={`active:opacity-60 ${className}`} {...props} />;
}
