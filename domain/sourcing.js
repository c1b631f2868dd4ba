import { getManufacturerKey } from './manuals/manualMatching.js';

const MAX_OFFER_COUNT = 8;

/** Lower ranks first: the technician's supplier, the part's manufacturer, not sold out, the lowest price. */
const rankOffer = (offer, { preferredSupplier, manufacturer }) => [
  offer.supplier !== preferredSupplier,
  Boolean(manufacturer && offer.manufacturer) &&
    getManufacturerKey(offer.manufacturer) !== getManufacturerKey(manufacturer),
  offer.stock === 0,
  offer.price,
];

const compareRanks = (left, right) =>
  left.map((rank, index) => rank - right[index]).find(Boolean) ?? 0;

/** Builds a part's `sourcing` from the catalog's `offers` for its part number: the best offer's fields, and the list. */
export function buildSourcing(part, { offers, checkedAt }) {
  const rankedOffers = [...offers]
    .sort((left, right) =>
      compareRanks(rankOffer(left, part), rankOffer(right, part)),
    )
    .slice(0, MAX_OFFER_COUNT);
  return offers.length > 0
    ? { status: 'found', ...rankedOffers[0], offers: rankedOffers, checkedAt }
    : { status: 'not_found', checkedAt };
}
