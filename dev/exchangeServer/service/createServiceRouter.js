import { Router } from 'express';
import { CANARY_NAME } from '../cookies';
import { issueCanary, requireCanary } from '../middleware/sessions';
import { PATHS } from '../urls';
import { OperationError, sendServiceFault, ServiceFault } from './errors';
import { findItem } from './findItem';
import { getFolder, serializeFolder } from './getFolder';
import {
  assertTypeKeysAreFirst,
  readType,
  readUtcOffset,
} from './requestValidation';
import { ITEM_FIELD_URIS, serializeMessage } from './serializeItems';

const OPERATIONS = {
  FindItem: { execute: findItem, responseType: 'FindItemResponseMessage' },
  GetFolder: { execute: getFolder, responseType: 'FolderInfoResponseMessage' },
};

const SESSION_DATA_MESSAGE_COUNT = 25;

export function createServiceRouter(context) {
  const router = Router();

  function createEnvelope(responseType, members) {
    const [MajorVersion, MinorVersion, MajorBuildNumber, MinorBuildNumber] =
      context.getVersion().split('.').map(Number);
    const responseMessage = {
      __type: `${responseType}:#Exchange`,
      ResponseCode: 'NoError',
      ResponseClass: 'Success',
      ...members,
    };
    return {
      Header: {
        ServerVersionInfo: {
          MajorVersion,
          MinorVersion,
          MajorBuildNumber,
          MinorBuildNumber,
          Version: 'V2017_07_11',
        },
      },
      Body: { ResponseMessages: { Items: [responseMessage] } },
    };
  }

  function executeOperation(action, { envelope, session }) {
    if (!Object.hasOwn(OPERATIONS, action)) {
      throw new ServiceFault(
        'OwaInvalidRequestException',
        `the Action header must name an operation, got ${action}`,
      );
    }
    assertTypeKeysAreFirst(envelope);
    readType(envelope, [`${action}JsonRequest`]);
    readType(envelope.Body, [`${action}Request`]);
    return OPERATIONS[action].execute(envelope.Body, {
      mailbox: session.user.mailbox,
      utcOffset: readUtcOffset(envelope.Header),
      pageSizeLimit: context.settings.pageSizeLimit,
    });
  }

  function handleServiceCall(request, response) {
    const action = request.get('Action');
    const sendResult = members =>
      response.json(createEnvelope(OPERATIONS[action].responseType, members));
    try {
      sendResult(executeOperation(action, request));
    } catch (error) {
      if (!(error instanceof OperationError)) {
        return sendServiceFault(response, error);
      }
      sendResult({
        ResponseCode: error.responseCode,
        ResponseClass: 'Error',
        MessageText: error.message,
      });
    }
  }

  router.post(
    PATHS.service,
    requireCanary(context, request => request.get(CANARY_NAME)),
    handleServiceCall,
  );

  router.post('/owa/sessiondata.ashx', (request, response) => {
    const { displayName, emailAddress, mailbox } = request.session.user;
    const shape = { fieldUris: ITEM_FIELD_URIS, utcOffset: 0 };
    const Items = mailbox.messages
      .slice(-SESSION_DATA_MESSAGE_COUNT)
      .map(message => serializeMessage(message, shape));
    if (!context.settings.isOffice365) {
      issueCanary(context, request, response);
    }
    response.json({
      owaUserConfig: {
        SessionSettings: {
          UserDisplayName: displayName,
          UserEmailAddress: emailAddress,
        },
      },
      findFolders: createEnvelope('FindFolderResponseMessage', {
        RootFolder: { Folders: [serializeFolder(mailbox, 'inbox')] },
      }),
      findMailFolderItem: createEnvelope('FindItemResponseMessage', {
        RootFolder: { Items },
      }),
    });
  });

  return router;
}
