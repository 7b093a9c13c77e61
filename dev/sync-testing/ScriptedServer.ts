import type { Schemas, Visit } from '../../src/types/api';

export const API_BASE_URL = 'https://porchnote.test';

export interface ReceivedRequest {
  method: string;
  path: string;
  headers: Headers;
  body: RequestInit['body'];
}

/** `sendDefaultReply` processes the request as if there were no script. */
export type ReplyScript = (
  sendDefaultReply: () => Response,
) => Response | Promise<Response>;

function buildReply(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'X-Server-Time': String(Date.now()) },
  });
}

export function replyWithError(
  status: number,
  code: string,
  details?: object,
): () => Response {
  return () => buildReply({ code, message: code, details }, status);
}

export function dropReply(sendDefaultReply: () => Response): never {
  sendDefaultReply();
  throw new TypeError('The reply was lost');
}

export function withholdReply(): Promise<Response> {
  return new Promise(() => {});
}

/** Has the fields that the sync code reads. */
export function buildVisit(id: string, orgId = 'org-1'): Visit {
  const visit: Partial<Visit> = {
    id,
    orgId,
    patientId: `patient-of-${id}`,
    patientName: 'Eleanor Whitfield',
    caregiverUid: 'user-1',
    status: 'scheduled',
    version: 1,
    submissionCount: 0,
    scheduledStart: '2027-01-12T14:00:00Z',
    tasks: [],
    evvEvents: [],
    notes: [],
    signatures: [],
    uploadedPhotoIds: [],
  };
  return visit as Visit;
}

/** Accepts every request, unless a test has scripted its reply. It has no charting rules. */
export class ScriptedServer {
  readonly requests: ReceivedRequest[] = [];
  visits = [
    buildVisit('visit-a'),
    buildVisit('visit-b'),
    buildVisit('visit-c', 'org-2'),
  ];
  private tokenGeneration = 1;
  private scripts: { pathPart: string; script: ReplyScript }[] = [];

  /** Scripts the reply to the next request whose path contains `pathPart`. */
  scriptNextReply(pathPart: string, script: ReplyScript): void {
    this.scripts.push({ pathPart, script });
  }

  listRequests(pathPart: string): ReceivedRequest[] {
    return this.requests.filter(({ path }) => path.includes(pathPart));
  }

  expireAccessTokens(): void {
    this.tokenGeneration += 1;
  }

  issueTokens(uid: string): Schemas['SessionResponse'] {
    const token = `${uid}.${this.tokenGeneration}`;
    const user = { uid, displayName: 'Carla' } as Schemas['UserResponse'];
    return { accessToken: token, refreshToken: token, user };
  }

  sendRequest(url: string, init: RequestInit): Promise<Response> {
    const request = {
      method: init.method ?? 'GET',
      path: url.slice(API_BASE_URL.length),
      headers: new Headers(init.headers),
      body: init.body,
    };
    this.requests.push(request);
    const match = this.scripts.find(({ pathPart }) =>
      request.path.includes(pathPart),
    );
    this.scripts = this.scripts.filter(other => other !== match);
    const sendDefaultReply = () => this.buildDefaultReply(request);

    return new Promise((resolve, reject) => {
      init.signal?.addEventListener('abort', reject);
      const reply = match ? match.script(sendDefaultReply) : sendDefaultReply();
      Promise.resolve(reply).then(resolve, reject);
    });
  }

  private buildDefaultReply({ path, headers }: ReceivedRequest): Response {
    if (path.startsWith('/auth/')) {
      return buildReply(this.issueTokens('user-1'));
    }
    const [, uid, generation] = headers.get('Authorization')!.split(/[ .]/);
    if (Number(generation) !== this.tokenGeneration) {
      return replyWithError(401, 'token_expired')();
    }
    if (path === '/visits/agenda') {
      return buildReply(this.buildAgenda(uid!, headers.get('X-Org-Id')!));
    }
    const visit = this.visits.find(({ id }) => path.includes(id));
    if (visit && path.endsWith('/evv')) {
      visit.status = visit.status === 'scheduled' ? 'in_progress' : 'submitted';
    }
    return buildReply(visit ?? {});
  }

  private buildAgenda(uid: string, orgId: string) {
    const visits = this.visits.filter(
      visit => visit.orgId === orgId && visit.caregiverUid === uid,
    );
    return {
      organisation: { id: orgId, role: 'caregiver', geofenceMeters: 150 },
      visits,
      patients: visits.map(({ patientId }) => ({
        id: patientId,
        diagnoses: [],
        medications: [{ id: 'medication-1', status: 'active' }],
      })),
      tasks: [],
    };
  }
}
