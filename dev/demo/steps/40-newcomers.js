import { newPerson } from '../../stack/people.js';

const INVITED = { 'Summit Roofing': ['Kofi Mensah', 'Lena Vogel'], 'Liftwell Elevators': ['Ray Dalton'] };
const ASKING = { 'Marta Silva': 'Northside Drywall', 'Deon Price': 'Crestline Paint', 'Yuri Kovac': 'Crestline Paint' };

/** People on their way in: some invited by address, and some asking with the join code. */
export default async function newcomers({ admin, project, emailOf }) {
  for (const [company, names] of Object.entries(INVITED)) {
    const emails = names.map((name) => emailOf({ name }));
    await admin.rpc('invite_people', { project_id: project.id, emails, role: 'member', company });
  }
  const joinCode = await admin.rpc('renew_join_code', { project_id: project.id });
  for (const [name, company] of Object.entries(ASKING)) {
    const asker = await newPerson(name, { email: emailOf({ name }) });
    await asker.rpc('ask_to_join', { code: joinCode, company });
  }
  return { joinCode };
}
