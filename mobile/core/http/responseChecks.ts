export interface HttpResponse {
  status: number;
  data: unknown;
}

export type ResponseCheck = (response: HttpResponse) => boolean;

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isNoContent({ status }: HttpResponse): boolean {
  return status === 204;
}

/** Returns a check that the response body is a JSON object with all `keys`. */
export function hasBodyKeys(...keys: string[]): ResponseCheck {
  return ({ data }) => isJsonObject(data) && keys.every((key) => key in data);
}
