// These are large and seldom used, so the web fetches each only when it is first needed.
import { Unreachable } from '#rules/failures';

const unreachable = (error) => Promise.reject(new Unreachable(error));

export const loadXlsx = () => import('xlsx').catch(unreachable);
export const loadJsZip = () => import('jszip').then((library) => library.default, unreachable);
