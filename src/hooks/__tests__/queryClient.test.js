import { QueryObserver } from "@tanstack/react-query";
import { addShop, newPhone } from "../../../test/phone";
import { shopApi } from "../../api/shopApi";
import { createQueryClient, followChanges, readsDone } from "../common/queryClient";

test.each([
  ["a screen's first read, overtaken by a commit, is made again", undefined, 1],
  ["an editor's read is left to finish", "static", 0],
])("%s", async (_, staleTime, shopsShown) => {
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
  await (staleTime ? observer.getCurrentQuery().promise : readsDone(client));
  expect(observer.getCurrentResult().data).toHaveLength(shopsShown);
  stops.forEach((stop) => stop());
  client.clear();
});
