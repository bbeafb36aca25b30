export function onChangeInOtherTab(prefix, listener) {
  const check = ({ key }) => key?.startsWith(prefix) && listener();
  window.addEventListener('storage', check);
  return () => window.removeEventListener('storage', check);
}
