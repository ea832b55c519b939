import { Decimal } from '@/lib/decimal';
import type { Pricing } from '@/types/project.types';
import type { Room } from '@/types/room.types';
import type { DecimalString } from '@/types/value.types';

import { getEffectivePrice } from './estimate';

/** Rooms with one price, which are taken to be one material. */
interface PriceGroup {
  price: DecimalString;
  rooms: Room[];
}

export function groupRoomsByPrice(pricing: Pricing, rooms: readonly Room[]): PriceGroup[] {
  const groupsByPrice = new Map<DecimalString, PriceGroup>();
  for (const room of rooms) {
    const price = new Decimal(getEffectivePrice(pricing, room)).toFixed();
    const group = groupsByPrice.get(price) ?? { price, rooms: [] };
    group.rooms.push(room);
    groupsByPrice.set(price, group);
  }
  return [...groupsByPrice.values()];
}
