/** SQLite's plan, a step a line, for every statement that `work` runs. */
export async function queryPlan(driver, work) {
  const execute = jest.spyOn(driver, 'execute');
  await work();
  const statements = [...execute.mock.calls];
  execute.mockRestore();
  const steps = await Promise.all(
    statements.map(([sql, params]) =>
      driver.execute(`EXPLAIN QUERY PLAN ${sql}`, params),
    ),
  );
  return steps
    .flat()
    .map(step => step.detail)
    .join('\n');
}
