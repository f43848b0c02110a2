export function LabelOfferBanner(): null {
  return null;
}
