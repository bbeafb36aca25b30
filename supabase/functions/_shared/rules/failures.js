/** The server understood and said no. Sending the same again will not help. */
export class Refusal extends Error {
  constructor(status, key, details = {}, cause = undefined) {
    super(key, { cause });
    this.name = 'Refusal';
    this.status = status;
    this.key = key;
    this.details = details;
  }
}

/** No usable answer came. The call may or may not have landed, and is worth trying again. */
export class Unreachable extends Error {
  constructor(cause) {
    super('unreachable', { cause });
    this.name = 'Unreachable';
    this.key = 'unreachable';
  }
}
