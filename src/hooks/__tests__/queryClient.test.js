import { QueryObserver } from "@tanstack/react-query";
import { addShop, newPhone, setPro } from "../../../test/phone";
import { shopApi } from "../../api/shopApi";
import { createQueryClient, followChanges, readsDone } from "../common/queryClient";

test.each([
  ["a screen", undefined, 2],
  ["an editor", "static", 1],
])("%s doesn't open on a read that a commit overtook", async (_, staleTime, shopsLater) => {
  await newPhone();
  const client = createQueryClient();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const observer = new QueryObserver(client, {
    queryKey: ["shops"],
    queryFn: () => shopApi.list().finally(() => held),
    staleTime,
  });
  const stops = [followChanges(client), observer.subscribe(() => {})];

  await addShop();
  release();
  await observer.getCurrentQuery().promise;
  expect(observer.getCurrentResult().data).toHaveLength(1);

  // Only the screen follows later commits: the editor holds what she is typing.
  setPro(true);
  await addShop();
  await readsDone(client);
  expect(observer.getCurrentResult().data).toHaveLength(shopsLater);
  stops.forEach((stop) => stop());
  client.clear();
});
