// The moves of a request's later life, as the app makes them.
import { operationOn } from './sites.js';

export const arrive = (person, request, at = request.starts_at) =>
  person.rpc('arrive_request', { ...operationOn(request), at });

export const correct = (admin, request, actual_start, actual_end = null) =>
  admin.rpc('correct_actuals', { request_id: request.id, seen: request.updated_at, actual_start, actual_end });

export const askToCancel = (person, request, reason) =>
  person.rpc('ask_to_cancel', { ...operationOn(request), reason });

export const dropCancel = (person, request) => person.rpc('drop_cancel', operationOn(request));

export const approveClear = ({ admin, project }, requests) =>
  admin.invoke('decide-request', { action: 'approve_clear', project_id: project.id, requests });

export const queueOf = ({ admin, project }, more) => admin.rpc('approval_queue', { project_id: project.id, ...more });

export const reread = (person, { id }) => person.run((db) => db.from('requests').select().eq('id', id).single());

/** The events that changed a request, oldest first. */
export const eventsOf = (person, { id }) =>
  person.run((db) => db.from('events').select().eq('request_id', id).not('version', 'is', null).order('id'));
