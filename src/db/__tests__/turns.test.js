import { createTurns } from "../turns";

const FIRST = { goesFirst: true };

test("a read that goes first passes waiting reads, but no write, and no two jobs overlap", async () => {
  const turns = createTurns();
  const steps = [];
  const job = (name) => async () => {
    steps.push(name);
    await new Promise((resolve) => setTimeout(resolve));
    steps.push(name);
    return name;
  };

  const results = await Promise.all([
    turns.read(job("a")),
    turns.write(job("W")),
    turns.read(job("b")),
    turns.read(job("c")),
    turns.read(job("d"), FIRST),
  ]);
  expect(results).toEqual(["a", "W", "b", "c", "d"]);
  expect(steps.join("")).toBe("aaWWddbbcc");
});

test("a failure reaches only its own caller", async () => {
  const turns = createTurns();
  const passed = turns.read(() => "passed");
  const failing = turns.read(() => {
    throw new Error("gone");
  }, FIRST);
  await expect(failing).rejects.toThrow("gone");
  expect([await passed, await turns.write(() => "saved")]).toEqual(["passed", "saved"]);
});
