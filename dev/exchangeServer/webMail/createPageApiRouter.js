import express, { Router } from 'express';
import multer from 'multer';

const MAX_LISTED_MESSAGES = 100;

function describeMessage({ attachments, ...message }) {
  return {
    ...message,
    attachments: attachments.map(({ id, name, content }) => ({
      id,
      name,
      byteCount: content.length,
    })),
  };
}

function describeMailbox({ displayName, emailAddress, mailbox }) {
  return {
    user: { displayName, emailAddress },
    unreadCount: mailbox.messages.filter(({ isRead }) => !isRead).length,
    messages: mailbox.messages
      .toSorted((left, right) =>
        right.receivedAt.localeCompare(left.receivedAt),
      )
      .slice(0, MAX_LISTED_MESSAGES)
      .map(describeMessage),
    events: mailbox.events.toSorted((left, right) =>
      left.start.localeCompare(right.start),
    ),
  };
}

function sendMessage(context, sender, { body: fields, files }) {
  const { to, subject, body } = fields;
  const attachments = files.map(file => ({
    name: file.originalname,
    contentType: file.mimetype,
    content: file.buffer,
  }));
  sender.mailbox.sentMessages.push({ to, subject, body, attachments });
  context.userDirectory.findUser(to)?.mailbox.addMessage({
    senderName: sender.displayName,
    senderAddress: sender.emailAddress,
    subject: subject || null,
    body,
    attachments,
  });
}

/**
 * The calls of the fake web mail page. They are not Exchange's protocol, so
 * they are neither logged nor counted as activity of the session. Each answers
 * with the mailbox, or with the `status` that prevented the call.
 */
export function createPageApiRouter(context) {
  const router = Router();
  const parseUploads = multer({ defParamCharset: 'utf8' }).array('files');

  function addCommand(name, execute) {
    router.post(
      `/${name}`,
      express.json(),
      parseUploads,
      (request, response) => {
        const { faultName, faultScope } = context.settings;
        if (faultName && faultName !== 'blocked' && faultScope === 'all') {
          return response.json({ status: 'unavailable' });
        }
        const user = context.sessionStore.findSession(request.cookies)?.user;
        if (!user) {
          return response.json({ status: 'signedOut' });
        }
        execute?.(user, request);
        response.json({
          status: 'ok',
          mailbox: { now: context.getTime(), ...describeMailbox(user) },
        });
      },
    );
  }

  addCommand('getMailbox');
  addCommand('markMessageRead', ({ mailbox }, { body }) =>
    mailbox.markMessageRead(body.id, body.isRead),
  );
  addCommand('deleteMessage', ({ mailbox }, { body }) =>
    mailbox.deleteMessage(body.id),
  );
  addCommand('respondToEvent', ({ mailbox }, { body }) =>
    mailbox.updateEvent(body.id, { responseType: body.responseType }),
  );
  addCommand('sendMessage', (user, request) =>
    sendMessage(context, user, request),
  );

  return Router().use('/owa/page', router);
}
