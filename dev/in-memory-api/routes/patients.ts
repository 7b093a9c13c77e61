import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Patient, Schemas } from '../../../src/types/api';
import {
  type ApiEnvironment,
  buildPage,
  getRecord,
  matchesFilter,
  matchesSearch,
  recordAuditEntry,
} from '../context';
import type { Tenant } from '../database';

export function formatAddress({
  addressLine1,
  addressLine2,
  city,
  state,
  postalCode,
}: Schemas['CreatePatientRequest']): string {
  return [addressLine1, addressLine2, city, `${state} ${postalCode}`]
    .filter(Boolean)
    .join(', ');
}

export function addPatient(
  tenant: Tenant,
  body: Schemas['CreatePatientRequest'],
): Patient {
  const {
    firstName,
    lastName,
    dob,
    addressLine1,
    addressLine2 = null,
    city,
    state,
    postalCode,
  } = body;
  const patient: Patient = {
    id: randomUUID(),
    orgId: tenant.organisation.id,
    status: 'active',
    name: `${firstName} ${lastName}`,
    firstName,
    lastName,
    dob,
    address: formatAddress(body),
    addressLine1,
    addressLine2,
    city,
    state,
    postalCode,
    lat: body.lat ?? null,
    lng: body.lng ?? null,
    phone: body.phone ?? null,
    emergencyContact: body.emergencyContact ?? null,
    emergencyContactPhone: body.emergencyContactPhone ?? null,
    allergies: body.allergies ?? null,
    careSummary: body.careSummary ?? null,
    medicaidId: body.medicaidId ?? null,
    defaultTaskCodes: body.defaultTaskCodes ?? [],
    diagnoses: [],
    medications: [],
    recentNotes: [],
  };
  tenant.patients.push(patient);
  return patient;
}

export const patientRoutes = new Hono<ApiEnvironment>();

patientRoutes.get('/patients', context =>
  context.json(buildPage(context.var.tenant.patients)),
);

patientRoutes.post('/patients/search', async context => {
  const { query, status } =
    await context.req.json<Schemas['SearchPatientsRequest']>();
  const patients = context.var.tenant.patients.filter(
    patient =>
      matchesSearch(patient.name, query) &&
      matchesFilter(patient.status, status),
  );
  return context.json(buildPage(patients));
});

patientRoutes.post('/patients', async context => {
  const patient = addPatient(context.var.tenant, await context.req.json());
  recordAuditEntry(context.var, 'patient_created', 'Patient', patient.id);
  return context.json(patient, 201);
});

patientRoutes.get('/patients/:id', context =>
  context.json(getRecord(context.var.tenant.patients, context.req.param('id'))),
);
