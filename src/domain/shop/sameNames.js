import { tidy } from "../input/numerals.js";

const plain = (name) => tidy(name).replace(/\s/g, "");

export const isSameName = (a, b) => plain(a) === plain(b);

/**
 * Shops whose `name` tells them apart: one that shares its `givenName` gains its address, or else
 * its place among those of that name.
 */
export const toldApart = (shops) =>
  shops.map((shop) => {
    const namesakes = shops.filter(({ name }) => isSameName(name, shop.name));
    const hasOwnAddress =
      shop.address && namesakes.filter(({ address }) => address === shop.address).length === 1;
    const mark = hasOwnAddress ? shop.address : namesakes.indexOf(shop) + 1;
    const name = namesakes.length > 1 ? `${shop.name} (${mark})` : shop.name;
    return { ...shop, givenName: shop.name, name };
  });
