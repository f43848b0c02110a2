export function parseBearerToken(authorizationHeader = ''): string | undefined {
  return /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
}
