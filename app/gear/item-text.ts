/** "Canon EOS R5", or whichever of the two is known. It may be empty. */
export function formatManufacturerAndModel({
  manufacturer,
  model,
}: {
  manufacturer: string;
  model: string;
}): string {
  return `${manufacturer} ${model}`.trim();
}

/** Joins the parts that are present into one line. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
