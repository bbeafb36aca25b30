// SEAM
/** Move, Book again, Share with the driver, and the request's series. Takes `{ request }`. */
export const RequestTools = () => null;
