/** Reads an id from whichever route is showing, if that route has one. */
export function getRouteParam(
  route: { params?: object } | undefined,
  name: 'itemId' | 'threadId',
): string | undefined {
  return (route?.params as Partial<Record<typeof name, string>> | undefined)?.[
    name
  ];
}
