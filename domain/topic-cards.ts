import { millisecondsInDay } from 'date-fns/constants';

/** Rotates `cards` by the UTC day of `startAt`, so both parties start on the same, changing card. */
export function orderTopicCards<Card>(cards: Card[], startAt: number): Card[] {
  const firstIndex = Math.floor(startAt / millisecondsInDay) % cards.length;
  return [...cards.slice(firstIndex), ...cards.slice(0, firstIndex)];
}
