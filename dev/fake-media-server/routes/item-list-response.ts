import { type FakeRequest, getIntegerParameter, getListParameter } from '../http/fake-request';
import type { FakeResponse } from '../http/fake-response';
import type { FakeUser } from '../state/account-store';
import type { FakeServerState } from '../state/fake-server-state';
import type { SerializationContext } from './serialize-item';

export function createListContext(state: FakeServerState, request: FakeRequest, user: FakeUser): SerializationContext {
  const fields = new Set(getListParameter(request, 'Fields'));
  const isJellyfinGenreRoute = state.kind === 'jellyfin' && request.path.endsWith('Genres');
  return { state, user, hasField: (name) => fields.has(name), hasUserData: !isJellyfinGenreRoute };
}

/** Answers with the page of `elements` that `StartIndex` and `Limit` select. */
export function createListResponse<Element>(
  request: FakeRequest,
  elements: Element[],
  serializeElement: (element: Element) => object,
  totalCount = elements.length,
): FakeResponse {
  const startIndex = getIntegerParameter(request, 'StartIndex') ?? 0;
  const page = elements.slice(startIndex, startIndex + (getIntegerParameter(request, 'Limit') ?? Infinity));
  return { json: { Items: page.map(serializeElement), TotalRecordCount: totalCount } };
}
