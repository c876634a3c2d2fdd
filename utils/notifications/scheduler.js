/** Returns the failure count. Sequential, because Android starts a thread for each call. */
async function runOperations(items, runOperation) {
  let failureCount = 0;
  for (const item of items) {
    try {
      await runOperation(item);
    } catch {
      failureCount += 1;
    }
  }
  return failureCount;
}

/**
 * Applies a notification plan to the OS. Calls to `applyRequests` must not overlap.
 * @param {import('../../device/interfaces').Notifications} notifications
 */
export function createNotificationScheduler(notifications) {
  // Empty at launch, so every request is scheduled again: a force-stop on Android clears the
  // alarms but leaves their ids listed as pending.
  const scheduledJsonById = new Map();

  async function scheduleRequest(request) {
    scheduledJsonById.delete(request.id);
    await notifications.scheduleRequest(request);
    scheduledJsonById.set(request.id, JSON.stringify(request));
  }

  async function cancelRequest(id) {
    scheduledJsonById.delete(id);
    await notifications.cancelRequest(id);
  }

  /** Replaces `pendingIds` with `requests`. Resolves to the number of OS calls that failed. */
  async function applyRequests(requests, pendingIds) {
    const requestIds = new Set(requests.map(({ id }) => id));
    const obsoleteIds = pendingIds.filter((id) => !requestIds.has(id));
    const changedRequests = requests.filter(
      (request) =>
        !pendingIds.includes(request.id) ||
        scheduledJsonById.get(request.id) !== JSON.stringify(request),
    );

    // Cancel first, so that the pending count never exceeds the platform limit.
    const cancelFailureCount = await runOperations(obsoleteIds, cancelRequest);
    const scheduleFailureCount = await runOperations(changedRequests, scheduleRequest);
    return cancelFailureCount + scheduleFailureCount;
  }

  return { applyRequests };
}
