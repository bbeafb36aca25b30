export default function reports({ demo, empty }) {
  const tapping =
    (...targets) =>
    async (page) => {
      for (const [role, name] of targets) await page.getByRole(role, { name, exact: true }).first().click();
    };
  const shot = (name, screen, ...targets) => ({
    name,
    person: demo.admin,
    path: demo.path(screen),
    act: tapping(...targets),
  });
  const [charts, production] = [
    ['tab', 'Charts'],
    ['tab', 'Production'],
  ];

  return [
    shot('report-overview', 'reports', ['tab', 'Overview']),
    shot('report-companies', 'reports', charts, ['tab', 'Company'], ['radio', 'Hours']),
    shot('report-equipment', 'reports', charts, ['tab', 'Equipment'], ['radio', 'In use']),
    shot('report-behind-bar', 'reports', charts, ['button', /^Gate A:/]),
    shot('report-production', 'reports', production),
    shot('report-weight', 'reports', production, ['radio', 'This month'], ['radio', 'Weight']),
    shot('report-dates', 'reports', ['button', 'Choose dates']),
    shot('crane-report', 'crane-report', ['radio', 'Last 7 days']),
    { name: 'report-empty', person: empty.admin, path: empty.path('reports') },
    { name: 'crane-report-empty', person: empty.admin, path: empty.path('crane-report') },
  ];
}
