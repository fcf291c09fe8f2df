rules_version = '2';

// A path that no block matches is denied to every client. The functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // A deleted user's ID token stays valid for up to an hour, so every write checks this.
    function hasProfile() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    // The twin of isMember in domain/wallet.ts.
    function isMember() {
      let wallet = get(/databases/$(database)/documents/wallets/$(request.auth.uid)).data;
      return wallet.memberUntil is int && wallet.memberUntil > request.time.toMillis();
    }

    // Values

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    // zod counts code points and size() counts UTF-16 units, so each emoji is first made one unit.
    function isText(value, maxLength) {
      return value is string && value.replace('[\\x{10000}-\\x{10FFFF}]', '_').size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 100) && value != '';
    }

    function isLocalDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    // Profiles

    function isValidProfileChange(profile) {
      let changedKeys = profile.diff(resource.data).affectedKeys();
      return changedKeys.hasOnly(['displayName', 'stage', 'goal'])
        && isText(profile.displayName, 30)
        && (profile.displayName.trim() != '' || !('displayName' in changedKeys))
        && profile.stage in [null, 'primary', 'junior_secondary', 'adult']
        && profile.goal in [null, 'exam', 'daily', 'workplace'];
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid) && isValidProfileChange(request.resource.data);
    }

    // Synced study records: the twins of the schemas in domain/user-collections.ts.
    // A removal is an update that sets isDeleted, so no client deletes a document.

    function isSyncedWrite(uid, id, keys) {
      let row = request.resource.data;
      let maxClockSkewMs = 5 * 60 * 1000;
      return isOwner(uid)
        && id.size() <= 200
        && hasExactKeys(row, keys.concat(['updatedAt', 'isDeleted', 'syncedAt']))
        && row.isDeleted is bool
        && row.syncedAt == request.time
        && isIntBetween(row.updatedAt, 0, request.time.toMillis() + maxClockSkewMs)
        && (resource == null || row.updatedAt >= resource.data.updatedAt)
        && hasProfile();
    }

    match /users/{uid}/studyPlans/{id} {
      function isStudyPlan(row) {
        return id == 'current'
          && isId(row.wordBookId)
          && isIntBetween(row.dailyNew, 5, 50)
          && (row.pendingDailyNew == null || isIntBetween(row.pendingDailyNew, 5, 50))
          && (row.pendingFromDate == null || isLocalDate(row.pendingFromDate))
          && (row.reminderTime == null || row.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
          && row.accent in ['us', 'uk']
          && (row.speed == 0.75 || row.speed == 1 || row.speed == 1.25)
          && (row.examDate == null || isLocalDate(row.examDate));
      }

      allow read: if isOwner(uid);
      allow create, update: if isStudyPlan(request.resource.data) && isSyncedWrite(uid, id, [
        'wordBookId', 'dailyNew', 'pendingDailyNew', 'pendingFromDate', 'reminderTime', 'accent',
        'speed', 'examDate'
      ]);
    }

    match /users/{uid}/wordProgress/{id} {
      function isWordProgress(row) {
        return isIntBetween(row.stage, 0, 8)
          && isCount(row.lapses)
          && row.status in ['new', 'learning', 'mastered']
          && (row.nextReviewAt == null || row.nextReviewAt is int)
          && isLocalDate(row.firstAnsweredOn)
          && (row.lastReviewedOn == null || isLocalDate(row.lastReviewedOn));
      }

      // A stale device offers a learned word as new. Its answer must not erase the stored stage.
      function keepsFirstAnswer(row) {
        return resource == null
          || resource.data.isDeleted
          || row.firstAnsweredOn <= resource.data.firstAnsweredOn;
      }

      allow read: if isOwner(uid);
      allow create, update: if isWordProgress(request.resource.data)
        && keepsFirstAnswer(request.resource.data)
        && isSyncedWrite(uid, id, [
          'stage', 'lapses', 'status', 'nextReviewAt', 'firstAnsweredOn', 'lastReviewedOn'
        ]);
    }

    match /users/{uid}/starredWords/{id} {
      function isStar(row) {
        return row.starredAt is int && (row.sentence == null || isText(row.sentence, 500));
      }

      allow read: if isOwner(uid);
      allow create, update: if isStar(request.resource.data)
        && isSyncedWrite(uid, id, ['starredAt', 'sentence']);
    }

    match /users/{uid}/knownWords/{id} {
      allow read: if isOwner(uid);
      allow create, update: if isSyncedWrite(uid, id, []);
    }

    match /users/{uid}/checkIns/{id} {
      function isCheckIn(row) {
        return isLocalDate(row.date)
          && row.date == id
          && isCount(row.newCount)
          && isCount(row.reviewCount);
      }

      allow read: if isOwner(uid);
      allow create, update: if isCheckIn(request.resource.data)
        && isSyncedWrite(uid, id, ['date', 'newCount', 'reviewCount']);
    }

    match /users/{uid}/attempts/{id} {
      // Rules have no loops, so the entries are compared with -1 and the option indexes A to Z.
      function isAnswerList(answers) {
        return answers is list && answers.size() <= 100 && answers.hasOnly([
          -1, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23,
          24, 25
        ]);
      }

      function isAttempt(row) {
        return isId(row.exerciseId)
          && row.kind in ['listening', 'reading']
          && isAnswerList(row.answers)
          && isIntBetween(row.score, 0, 100)
          && isCount(row.durationSec)
          && row.createdAt is int;
      }

      allow read: if isOwner(uid);
      allow create, update: if isAttempt(request.resource.data) && isSyncedWrite(uid, id, [
        'exerciseId', 'kind', 'answers', 'score', 'durationSec', 'createdAt'
      ]);
    }

    match /users/{uid}/mistakes/{id} {
      function isMistake(row) {
        return isId(row.exerciseId) && row.kind in ['listening', 'reading'] && row.createdAt is int;
      }

      allow read: if isOwner(uid);
      allow create, update: if isMistake(request.resource.data)
        && isSyncedWrite(uid, id, ['exerciseId', 'kind', 'createdAt']);
    }

    match /users/{uid}/writingDrafts/{id} {
      function isDraft(row) {
        return isText(row.text, 3000)
          && isCount(row.wordCount)
          && (row.conflictText == null || isText(row.conflictText, 3000));
      }

      allow read: if isOwner(uid);
      allow create, update: if isDraft(request.resource.data)
        && isSyncedWrite(uid, id, ['text', 'wordCount', 'conflictText']);
    }

    match /users/{uid}/scenarioProgress/{id} {
      function isScenarioProgress(row) {
        return row.done is bool && (row.completedAt == null || row.completedAt is int);
      }

      allow read: if isOwner(uid);
      allow create, update: if isScenarioProgress(request.resource.data)
        && isSyncedWrite(uid, id, ['done', 'completedAt']);
    }

    match /users/{uid}/studyLogs/{id} {
      function isStudyLog(row) {
        return isLocalDate(row.date) && isCount(row.minutes) && isCount(row.durationSec);
      }

      allow read: if isOwner(uid);
      allow create, update: if isStudyLog(request.resource.data)
        && isSyncedWrite(uid, id, ['date', 'minutes', 'durationSec']);
    }

    // Purchases

    match /wallets/{uid} {
      allow get: if isOwner(uid);
    }

    match /orders/{id} {
      allow read: if isOwner(resource.data.userId);
    }

    // Tutoring

    match /tutors/{uid} {
      allow read: if isSignedIn();
    }

    match /tutorSlots/{id} {
      allow read: if isSignedIn();
    }

    function getSession(sessionId) {
      return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
    }

    function isParticipant(session) {
      return isSignedIn() && request.auth.uid in session.participantIds;
    }

    match /sessions/{id} {
      allow read: if isParticipant(resource.data);
    }

    match /sessions/{sessionId}/messages/{id} {
      // The twin of getJoinWindow in domain/session.ts.
      function isOpen(session) {
        let elapsedMs = request.time.toMillis() - session.startAt;
        return session.status in ['booked', 'live']
          && elapsedMs >= -5 * 60 * 1000
          && elapsedMs < 30 * 60 * 1000;
      }

      function isMessage(message) {
        return hasExactKeys(message, ['senderId', 'body', 'sentAt'])
          && isOwner(message.senderId)
          && isText(message.body, 500)
          && message.body.trim() != ''
          && message.sentAt == request.time;
      }

      allow read: if isParticipant(getSession(sessionId));
      allow create: if isMessage(request.resource.data)
        && isParticipant(getSession(sessionId))
        && isOpen(getSession(sessionId))
        && hasProfile();
    }

    match /feedback/{sessionId} {
      function isWordAt(words, index) {
        return index >= words.size() || (isText(words[index], 40) && words[index] != '');
      }

      // Rules have no loops, so each of the 10 entries is checked by its index.
      function isWordList(words) {
        return words is list && words.size() <= 10
          && isWordAt(words, 0) && isWordAt(words, 1) && isWordAt(words, 2) && isWordAt(words, 3)
          && isWordAt(words, 4) && isWordAt(words, 5) && isWordAt(words, 6) && isWordAt(words, 7)
          && isWordAt(words, 8) && isWordAt(words, 9);
      }

      // The twin of feedbackSchema in domain/feedback.ts.
      function isFeedback(feedback) {
        return hasExactKeys(feedback, [
            'fluency', 'pronunciation', 'vocabulary', 'comment', 'practiceWords', 'learnerId',
            'tutorId', 'createdAt'
          ])
          && isIntBetween(feedback.fluency, 1, 5)
          && isIntBetween(feedback.pronunciation, 1, 5)
          && isIntBetween(feedback.vocabulary, 1, 5)
          && isText(feedback.comment, 1000)
          && isWordList(feedback.practiceWords)
          && feedback.createdAt is int;
      }

      function matchesCompletedSession(feedback, session) {
        return session.status == 'completed'
          && session.learnerId != null
          && feedback.learnerId == session.learnerId
          && feedback.tutorId == session.tutorId;
      }

      // A get asks the session, so that a participant can watch feedback that is not yet written.
      allow get: if isParticipant(getSession(sessionId));
      allow list: if isOwner(resource.data.learnerId) || isOwner(resource.data.tutorId);
      allow create, update: if isOwner(request.resource.data.tutorId)
        && isFeedback(request.resource.data)
        && matchesCompletedSession(request.resource.data, getSession(sessionId))
        && hasProfile();
    }

    // Content

    match /{catalog}/{id} {
      allow read: if isSignedIn() && catalog in [
        'contentManifests', 'dictionaryChunks', 'wordBooks', 'exercises', 'writingTasks',
        'scenarios', 'topicCards'
      ];
    }

    function isUnlocked(itemPath) {
      return isSignedIn() && (get(itemPath).data.premium == false || isMember());
    }

    match /wordBooks/{bookId}/wordLists/{id} {
      allow read: if isUnlocked(/databases/$(database)/documents/wordBooks/$(bookId));
    }

    match /exercises/{exerciseId}/questionSets/{id} {
      allow read: if isUnlocked(/databases/$(database)/documents/exercises/$(exerciseId));
    }
  }
}
