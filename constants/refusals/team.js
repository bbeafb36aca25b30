export const TEAM_REFUSALS = {
  last_admin: 'A project cannot be left without an admin.',
  owner_stays: "The project's owner stays on it as an admin, because it runs on their plan.",
  person_gone: 'That person is no longer on this project.',
  wrong_join_code: 'That code does not work. It may have been renewed or switched off, so ask the site for a new one.',
  too_many_tries: ({ minutes }) => `That is too many tries with a join code. Try again in ${minutes} min.`,
};
