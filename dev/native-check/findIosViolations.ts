import plist from 'plist';
import { z } from 'zod';

/** The app names itself in its prompts; a library's default prompt does not. */
const promptSchema = z.string().includes('Topstitch');

const infoPlistSchema = z.object({
  NSBluetoothAlwaysUsageDescription: promptSchema,
  NSCameraUsageDescription: promptSchema,
  NSLocalNetworkUsageDescription: promptSchema,
  NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.literal(false) }),
  NSBonjourServices: z.never('must be absent').optional(),
  UIBackgroundModes: z.array(z.string()).max(0).optional(),
  UISupportedInterfaceOrientations: z.array(z.string()).length(4),
  UIUserInterfaceStyle: z.literal('Light'),
});

export function findIosViolations(infoPlistXml: string): string[] {
  const infoPlist = plist.parse(infoPlistXml);
  const unusedPermissions = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !(key in infoPlistSchema.shape),
  );
  const issues = infoPlistSchema.safeParse(infoPlist).error?.issues ?? [];
  return [
    ...unusedPermissions.map((key) => `the app requests the unused permission ${key}`),
    ...issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`),
  ];
}
