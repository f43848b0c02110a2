/** Returns the development API's address: `apiPort` on the computer that runs Metro. */
export function getApiUrl(metroHostUri: string | undefined, apiPort: string | undefined): string {
  if (!metroHostUri || !apiPort) {
    throw new Error(
      'Metro supplied no hostUri or no EXPO_PUBLIC_API_PORT. Start it with "npm run dev".',
    );
  }
  return `http://${new URL(`http://${metroHostUri}`).hostname}:${apiPort}`;
}
