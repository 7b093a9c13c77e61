import { Hono } from 'hono';
import { getLocalDate } from '../../../src/domain/time';
import { type ApiEnvironment, buildPage, matchesFilter } from '../context';

export const auditRoutes = new Hono<ApiEnvironment>();

/** `from` and `to` are inclusive dates in the organisation's time zone. */
auditRoutes.get('/audit', context => {
  const { auditEntries, organisation } = context.var.tenant;
  const { uid, from, to } = context.req.query();
  const entries = auditEntries.filter(entry => {
    const date = getLocalDate(entry.at, organisation.timeZone);
    return (
      matchesFilter(entry.uid, uid) &&
      matchesFilter(entry.action, context.req.queries('action')) &&
      (!from || date >= from) &&
      (!to || date <= to)
    );
  });
  return context.json(buildPage(entries));
});
