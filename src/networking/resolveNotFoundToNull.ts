import { hasErrorCode } from '../domain/ApiError';

/** For a call whose 404 means that the resource does not exist yet. */
export async function resolveNotFoundToNull<Body>(
  request: Promise<Body>,
): Promise<Body | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}
