rules_version = '2';

// Whatever is not allowed here is denied. A phone writes only what its user owns; roles,
// memberships and a company's books are written by the functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function worksIn(firmId) {
      return request.auth != null && firmId != null
        && firmId == get(/databases/$(database)/documents/users/$(request.auth.uid)).data.firmId;
    }

    function canOpen(company) {
      return request.auth != null
        && (request.auth.uid in company.memberUserIds || worksIn(company.firmId));
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().hasOnly(fields) && incoming().keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'language', 'mutedKinds'])
        && isText(incoming().displayName, 1, 80)
        && incoming().language in ['ro', 'en']
        && incoming().mutedKinds is list
        && incoming().mutedKinds.size() <= 4
        && incoming().mutedKinds.hasOnly(['issue_fiscal', 'receipt', 'overdue', 'mention']);
    }

    match /firms/{firmId} {
      allow get: if worksIn(firmId);
    }

    match /companies/{companyId} {
      function company() {
        return get(/databases/$(database)/documents/companies/$(companyId)).data;
      }

      function isInside() {
        return request.auth != null && canOpen(company());
      }

      allow read: if canOpen(resource.data);

      // Records that the company's people read and only the server writes.
      match /{collection}/{recordId} {
        allow read: if collection in [
          'attendance', 'attendanceMonths', 'audit', 'bookEvents', 'customers', 'documents',
          'documentTexts', 'employees', 'generatedDocuments', 'invoices', 'items', 'ledger',
          'purchases', 'reports', 'series', 'statementLines'
        ] && isInside();
      }
    }
  }
}
