/** How most writes are sent: the kind names the function, and the item's id makes a second try harmless. */
export function callSqlFunction(api, { kind, id, projectId, requestId, args }) {
  return api.rpc(kind, { operation_id: id, project_id: projectId, request_id: requestId, ...args });
}
