import * as v from 'valibot';
import { parseUrl } from '../../utils/url';

const MAX_REPORT_LENGTH = 64 * 1024;

const versionSchema = v.nullable(
  v.pipe(v.string(), v.regex(/^\d{1,3}\.\d{1,3}$/)),
);

const reportSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_REPORT_LENGTH),
  v.parseJson(),
  v.object({
    token: v.string(),
    documentId: v.string(),
    url: v.string(),
    mailboxVersion: versionSchema,
    resourceVersion: versionSchema,
    isLoadingMailbox: v.boolean(),
    hasInputs: v.boolean(),
    hasError: v.boolean(),
    form: v.nullable(
      v.object({
        provider: v.picklist(['exchange', 'adfs', 'entra', 'generic']),
        hasPassword: v.boolean(),
        actionOrigins: v.array(v.string()),
      }),
    ),
  }),
);

/**
 * Returns the observer script's report in a web view message, or null for any
 * other message. Every frame can post one, and only `senderUrl` is set by the
 * system: Android gives the frame's origin and iOS its full URL.
 */
export function parsePageReport({ data, url: senderUrl }, expectedToken) {
  const { success, output: report } = v.safeParse(reportSchema, data);
  if (!success || report.token !== expectedToken) {
    return null;
  }
  const pageUrl = parseUrl(report.url);
  if (
    !pageUrl ||
    pageUrl.origin === 'null' ||
    pageUrl.origin !== parseUrl(senderUrl)?.origin
  ) {
    return null;
  }
  return { ...report, origin: pageUrl.origin, pathname: pageUrl.pathname };
}
