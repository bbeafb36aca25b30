export default function notifications({ demo, empty }) {
  const press = (name) => (page) => page.getByRole('button', { name, exact: true }).click();
  return [
    { name: 'inbox', person: demo.admin, path: demo.path('inbox'), act: press('Turn on') },
    { name: 'inbox-foreman', person: demo.foreman, path: demo.path('inbox') },
    { name: 'inbox-empty', person: empty.admin, path: empty.path('inbox') },
    {
      name: 'notifications',
      person: demo.operator,
      path: demo.path('notifications'),
      act: press('Turn on notifications'),
    },
    { name: 'notifications-off', person: empty.admin, path: empty.path('notifications') },
  ];
}
