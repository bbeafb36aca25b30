/** Tells when another copy of the app changes a stored key with this prefix. A phone runs only one. */
export const onChangeInOtherTab = () => () => {};
