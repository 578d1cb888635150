/** Every record at any depth under a document, or in the whole project. The SDK has no such query. */
export async function scan(projectId, { under = '', select } = {}) {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}${under}:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }], select } }),
    },
  );
  return (await response.json())
    .flatMap(({ document }) => document ?? [])
    .map(document => ({ ...document, path: document.name.slice(root.length + 1) }));
}
