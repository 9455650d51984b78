import type { App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** The Admin SDK opens one stream per listener, and gives its only target this id. */
const TARGET_ID = 1;
/** Outlasts a commit that was in progress when the target was removed. */
const CLOSE_DELAY_MS = 2000;

interface GrpcCall {
  sendMessage(message: object): void;
  halfClose(): void;
}

interface GrpcCallProperties {
  methodDefinition: { path: string };
  callOptions: object;
}

/** A gRPC interceptor that removes a listen stream's target before it closes the stream. */
function interceptListenCall(
  options: object,
  createCall: (options: object) => GrpcCall,
): GrpcCall {
  const call = createCall(options);
  const closeStream = call.halfClose.bind(call);
  call.halfClose = () => {
    call.sendMessage({ removeTarget: TARGET_ID });
    setTimeout(closeStream, CLOSE_DELAY_MS);
  };
  return call;
}

function addListenInterceptor(
  properties: GrpcCallProperties,
): GrpcCallProperties {
  if (!properties.methodDefinition.path.endsWith('/Listen')) {
    return properties;
  }
  const interceptors = [interceptListenCall];
  return {
    ...properties,
    callOptions: { ...properties.callOptions, interceptors },
  };
}

/**
 * Returns a client whose listeners can be closed at any time. The emulator applies
 * a commit but answers it with UNKNOWN if a stream that the commit affects closes meanwhile.
 */
export function getEmulatorFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  firestore.settings({
    'grpc.callInvocationTransformer': addListenInterceptor,
  });
  return firestore;
}
