import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { CANARY_NAME } from '../cookies';
import { requireCanary } from '../middleware/sessions';
import { renderErrorPage } from '../pages/statusPages';
import { PATHS } from '../urls';

const CHUNK_INTERVAL_MS = 100;

/** Sends `content` in equal chunks over `transferDurationMs`. */
async function streamContent(response, { content, transferDurationMs }) {
  const chunkCount = Math.floor(transferDurationMs / CHUNK_INTERVAL_MS) + 1;
  const chunkLength = Math.ceil(content.length / chunkCount);
  let offset = 0;
  while (offset + chunkLength < content.length && !response.destroyed) {
    response.write(content.subarray(offset, offset + chunkLength));
    offset += chunkLength;
    await sleep(CHUNK_INTERVAL_MS);
  }
  response.end(content.subarray(offset));
}

function sendAttachment(request, response) {
  const attachment = request.session.user.mailbox.messages
    .flatMap(message => message.attachments)
    .find(({ id }) => id === request.query.id);
  if (!attachment) {
    // Exchange reports this error with status 200.
    return response.sendPage(renderErrorPage('ObjectNotFoundException'));
  }
  response.writeHead(200, {
    'Content-Type': attachment.contentType,
    'Content-Length': attachment.content.length,
    'Content-Disposition': `attachment; filename="${encodeURIComponent(attachment.name)}"`,
  });
  return streamContent(response, attachment);
}

export function createAttachmentRouter(context) {
  return Router().get(
    `${PATHS.service}/s/GetFileAttachment`,
    requireCanary(context, request => request.query[CANARY_NAME]),
    sendAttachment,
  );
}
