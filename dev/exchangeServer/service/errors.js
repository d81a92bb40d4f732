/** A request that the service rejects as a whole, with HTTP 500. */
export class ServiceFault extends Error {
  constructor(exceptionName, message) {
    super(message);
    this.exceptionName = exceptionName;
  }
}

/** A failed operation: HTTP 200 with `ResponseClass: "Error"`. */
export class OperationError extends Error {
  constructor(responseCode, message) {
    super(message);
    this.responseCode = responseCode;
  }
}

export function sendServiceFault(response, { exceptionName, message }) {
  response.status(500).json({
    Body: {
      ErrorCode: 500,
      ExceptionName: exceptionName,
      FaultMessage: message,
    },
  });
}
