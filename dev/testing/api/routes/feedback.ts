import { getPage, listRecords, listVisible } from 'dev/testing/api/lists';
import { defineRoute, getRecord, type Schemas } from 'dev/testing/api/route';
import { type ApiState, sendMail } from 'dev/testing/api/state';
import { buildFeedback } from 'dev/testing/feedbackFactories';
import { feedbackResource } from 'src/offline/resources/feedback';

type Feedback = Schemas['Feedback'];

function listStakeholders(state: ApiState, { productId }: Feedback) {
  return state.records.stakeholders
    .list()
    .filter(({ productIds }) => productIds.includes(productId));
}

/** The stand-in notifies either all stakeholders of a product or none. */
function addUnnotifiedCount(state: ApiState, feedback: Feedback): Feedback {
  const hasNotices = feedback.notifiedCount + feedback.pendingNoticeCount > 0;
  const stakeholderCount = listStakeholders(state, feedback).length;
  return { ...feedback, unnotifiedCount: hasNotices ? 0 : stakeholderCount };
}

function notifyStakeholders(state: ApiState, feedback: Feedback): Feedback {
  const stakeholders = listStakeholders(state, feedback);
  const notifiedCount = stakeholders.filter(({ email }) =>
    sendMail(state, email, feedback.customerName),
  ).length;
  return state.records.feedback.save({
    ...feedback,
    notifiedCount,
    pendingNoticeCount: stakeholders.length - notifiedCount,
  });
}

export const feedbackRoutes = [
  defineRoute('GET /feedback', ({ state, user, query }) => {
    const records = listRecords(
      feedbackResource,
      listVisible(state.records.feedback, user),
      query,
    ).map(feedback => addUnnotifiedCount(state, feedback));
    return getPage(records, query);
  }),

  defineRoute('GET /feedback/{id}', ({ state, id }) =>
    addUnnotifiedCount(state, getRecord(state.records.feedback, id)),
  ),

  defineRoute('PUT /feedback/{id}', ({ state, user, id, body }) => {
    const { feedback, products, files } = state.records;
    const stored = feedback.get(id);
    if (stored) {
      return stored;
    }
    const product = getRecord(products, body.productId);
    const attachment = body.attachmentId
      ? getRecord(files, body.attachmentId)
      : null;
    state.emitEvent('feedback.created', id);
    return notifyStakeholders(
      state,
      buildFeedback(user, product, { ...body, id, attachment }),
    );
  }),

  defineRoute('PATCH /feedback/{id}', ({ state, id, body }) => {
    const { feedback } = state.records;
    state.emitEvent('feedback.updated', id);
    return feedback.save({ ...getRecord(feedback, id), ...body });
  }),

  defineRoute('POST /feedback/{id}/notify', ({ state, id }) =>
    notifyStakeholders(state, getRecord(state.records.feedback, id)),
  ),
];
