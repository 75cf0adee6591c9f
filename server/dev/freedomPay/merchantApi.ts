import { Router } from "express";
import multer from "multer";
import { createMessage, getText, type Message } from "../../src/adapters/freedomPay/message.ts";
import {
  createSalt,
  hasValidSignature,
  signMessage,
} from "../../src/adapters/freedomPay/signature.ts";
import { buildResponseXml } from "../../src/adapters/freedomPay/xml.ts";
import type { Fault, Operation, ProviderContext } from "./context.ts";
import { createErrorResponse, operationHandlers } from "./operations.ts";

const operationsByScriptName: Record<string, Operation> = {
  "init_payment.php": "create",
  init_payment: "create",
  "get_status3.php": "status",
  revoke: "refund",
  "revoke.php": "refund",
  cancel: "cancel",
  "cancel.php": "cancel",
  "do_capture.php": "capture",
};

type ApiCall = { scriptName: string; operation: Operation; message: Message; fault: Fault | null };

function executeCall(context: ProviderContext, call: ApiCall): Message {
  const { scriptName, operation, message, fault } = call;
  const isAuthentic =
    getText(message, "pg_merchant_id") === context.merchantId &&
    hasValidSignature(scriptName, message, context.secretKey);
  if (!isAuthentic) return createErrorResponse("9998", "Invalid signature or unknown merchant");

  const fields = operationHandlers[operation](context, message, fault);
  if (getText(fields, "pg_error_code")) return fields;
  const secretKey = fault === "invalid_signature" ? createSalt() : context.secretKey;
  return signMessage(scriptName, [...fields, { name: "pg_salt", value: createSalt() }], secretKey);
}

export function createMerchantApiRouter(context: ProviderContext): Router {
  const router = Router();
  for (const [scriptName, operation] of Object.entries(operationsByScriptName)) {
    router.post(`/${scriptName}`, multer().none(), (request, response) => {
      const fault = context.faultPolicy(operation);
      if (fault === "unavailable") {
        response.sendStatus(503);
        return;
      }
      const message = createMessage(request.body ?? {});
      const fields = executeCall(context, { scriptName, operation, message, fault });
      if (fault === "lose_reply") request.socket.destroy();
      else response.type("xml").send(buildResponseXml(fields));
    });
  }
  return router;
}
