/** A store receipt belongs to the person, so its write has no `projectId`. */
export const RECEIPT_SENDERS = {
  verify_receipt: { send: (api, item) => api.invoke('verify-receipt', item.args) },
};
