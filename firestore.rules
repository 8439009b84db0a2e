rules_version = '2';

// Whatever is not allowed here is denied, such as listing classes and collection-group queries.
// Links, relayed items, link codes and link attempts are written only by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isValidEvent(event) {
      let fields = [
        'type', 'date', 'slot', 'subject', 'topic', 'notes', 'authorUid', 'authorName', 'updatedAt'
      ];
      return event.keys().hasAll(fields)
        && event.keys().hasOnly(fields)
        && event.type in ['test', 'quiz', 'homework', 'task', 'other']
        && event.date is string
        && event.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && (event.slot == null || (event.slot is int && event.slot >= 0 && event.slot <= 30))
        && (event.subject == null || isText(event.subject, 200))
        && isRequiredText(event.topic, 200)
        && (event.notes == null || isText(event.notes, 2000))
        && isRequiredText(event.authorName, 60)
        && isUser(event.authorUid)
        && event.updatedAt == request.time;
    }

    // Knowing the class key is what grants reading.
    match /classes/{classKey}/events/{sharedId} {
      allow list: if isSignedIn() && request.query.limit <= 300;
      allow create: if classKey.matches('[0-9a-f]{64}')
        && sharedId.matches('[A-Za-z0-9_-]{1,128}')
        && isValidEvent(request.resource.data);
      allow update: if isUser(resource.data.authorUid) && isValidEvent(request.resource.data);
      // Deleting a missing event succeeds, so that a repeated delete is not a refusal.
      allow delete: if isSignedIn() && (resource == null || isUser(resource.data.authorUid));
    }

    match /links/{browserUid} {
      function isLinkActive() {
        let link = get(/databases/$(database)/documents/links/$(browserUid)).data;
        return link.expiresAt == null || link.expiresAt > request.time;
      }

      // The browser listens to this document before it exists.
      allow get: if isUser(browserUid);
      allow list: if isUser(resource.data.phoneUid);

      match /relayedItems/{itemId} {
        allow list: if isUser(browserUid) && request.query.limit <= 50 && isLinkActive();
      }
    }
  }
}
