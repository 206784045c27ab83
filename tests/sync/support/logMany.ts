/** Many attempts on one new problem, all with one timestamp. */
export async function logMany(device, logNew, count) {
  const { sessionId, problemId, outcome, quality, at } = await logNew(device);
  const fields = { sessionId, problemId, outcome, quality, at };
  await device.write((tx) =>
    tx.put(
      'attempts',
      Array.from({ length: count - 1 }, () => tx.build('attempts', fields)),
    ),
  );
}
