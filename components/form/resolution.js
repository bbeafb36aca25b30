/** What a form's resolver answers, given a message, or nothing, for each input. */
export function resolution(values, problems) {
  const errors = Object.entries(problems)
    .filter(([, message]) => message)
    .map(([name, message]) => [name, { type: 'validate', message }]);
  return errors.length > 0 ? { values: {}, errors: Object.fromEntries(errors) } : { values, errors: {} };
}
