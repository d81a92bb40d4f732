export const ROUTE_PATHS = {
  inbox: '/mail/inbox',
  message: '/mail/item',
  compose: '/mail/compose',
  calendar: '/calendar',
  event: '/calendar/item',
};

const PATH_BY_VIEW_MODEL = {
  ReadMessageItem: ROUTE_PATHS.message,
  ICalendarItemDetailsViewModelFactory: ROUTE_PATHS.event,
};

/** Reads the route from the fragment or, without one, from the query of a deep link. */
export function getRoute() {
  const entries = new URLSearchParams(
    location.hash.slice(1) || location.search,
  );
  const { path, viewmodel, itemid } = Object.fromEntries(
    [...entries].map(([name, value]) => [name.toLowerCase(), value]),
  );
  const routePath = path ?? PATH_BY_VIEW_MODEL[viewmodel];
  const name = Object.keys(ROUTE_PATHS).find(
    key => ROUTE_PATHS[key] === routePath,
  );
  return { name: name ?? 'inbox', itemId: itemid };
}

export function getRouteUrl(name, itemId) {
  const itemParameter = itemId ? `&itemid=${encodeURIComponent(itemId)}` : '';
  return `#path=${ROUTE_PATHS[name]}${itemParameter}`;
}

export function openRoute(name) {
  location.hash = getRouteUrl(name);
}
