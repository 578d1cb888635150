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

      match /feedMarks/{companyId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && hasExactly(['readThrough']) && incoming().readThrough is int;
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId) && changesOnly(['read']) && incoming().read is bool;
      }
    }

    match /firms/{firmId} {
      allow get: if worksIn(firmId);
    }

    match /deletionRequests/{userId} {
      // The password was typed within the last five minutes.
      function hasJustSignedIn() {
        return request.auth.token.auth_time * 1000 > request.time.toMillis() - 300000;
      }

      allow get: if isUser(userId);
      allow list: if isUser(resource.data.userId);
      allow create: if isUser(userId) && hasJustSignedIn()
        && hasExactly(['userId', 'createdAt', 'status', 'startedAt'])
        && incoming().userId == userId && incoming().createdAt == request.time
        && incoming().status == 'pending' && incoming().startedAt == null;
      allow delete: if isUser(userId) && (resource == null || resource.data.startedAt == null);
    }

    match /templates/{templateId} {
      // Only the server marks a template as checked, and any edit takes the mark away.
      function isOwnTemplate(template) {
        return isUser(template.ownerId)
          && hasExactly([
            'ownerId', 'title', 'docType', 'bodyHtml', 'shared', 'checked', 'searchKeys', 'updatedAt'
          ])
          && isText(template.title, 1, 100) && isText(template.bodyHtml, 1, 30000)
          && template.docType in [
            'certificate', 'request', 'decision', 'notice', 'travelOrder', 'powerOfAttorney',
            'report', 'contract', 'other'
          ]
          && template.shared is bool && template.checked == false
          && template.searchKeys is map && template.searchKeys.size() <= 100
          && template.searchKeys.keys().join('').size() <= 1200
          && template.searchKeys.values().hasOnly([true])
          && template.updatedAt == request.time;
      }

      allow read: if request.auth != null
        && (resource == null || resource.data.shared == true || isUser(resource.data.ownerId));
      allow create: if isOwnTemplate(incoming());
      allow update: if isUser(resource.data.ownerId)
        && (isOwnTemplate(incoming()) || (changesOnly(['shared']) && incoming().shared is bool));
      allow delete: if request.auth != null && (resource == null || isUser(resource.data.ownerId));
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
          'attendance', 'attendanceMonths', 'audit', 'bankPages', 'bankStatements', 'bookEvents',
          'customers', 'documents', 'employees', 'generatedDocuments', 'invoices', 'issuedDrafts',
          'items', 'ledger', 'payrollRuns', 'payslips', 'personnelFiles', 'purchases', 'reports',
          'series', 'statementLines'
        ] && isInside();
      }

      function companyRecord(collection, recordId) {
        return /databases/$(database)/documents/companies/$(companyId)/$(collection)/$(recordId);
      }

      function startOf(day) {
        return timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]));
      }

      // Other people's screens count with it, so it has to be in the calendar.
      function isDay(value) {
        return value is string && value.matches('(19|20)[0-9]{2}-(0[1-9]|1[0-2])-[0-3][0-9]')
          && startOf(value).day() == int(value[8:10]);
      }

      match /drafts/{draftId} {
        // A copy that waited offline must not bring back a draft that was issued meanwhile.
        function isOwnUnissuedDraft() {
          let draft = incoming();
          return isUser(draft.ownerId)
            && hasExactly([
              'ownerId', 'type', 'customerId', 'customerName', 'series', 'issueDate', 'dueDate',
              'supplyDate', 'lines', 'exemptionGround', 'notes', 'grossTotal', 'savedAt'
            ])
            && draft.type in ['fiscal', 'proforma']
            && isText(draft.customerId, 0, 128) && draft.customerId.matches('[A-Za-z0-9_-]*')
            && isText(draft.customerName, 0, 200)
            && isText(draft.series, 0, 20)
            && isDay(draft.issueDate) && isDay(draft.dueDate)
            && (draft.supplyDate == null || isDay(draft.supplyDate))
            && draft.lines is list && draft.lines.size() <= 200
            && isText(draft.exemptionGround, 0, 100)
            && isText(draft.notes, 0, 300)
            && draft.grossTotal is int
            && draft.savedAt is int && draft.savedAt >= 0
            && draft.savedAt < timestamp.date(2100, 1, 1).toMillis()
            && !exists(companyRecord('issuedDrafts', draftId));
        }

        allow read: if isInside();
        allow create: if isInside() && isOwnUnissuedDraft();
        allow update: if isInside() && isUser(resource.data.ownerId) && isOwnUnissuedDraft();
        allow delete: if isInside() && (resource == null || isUser(resource.data.ownerId));
      }

      // An invoice's receipts fill numbered slots, each with the running total. Only one phone
      // can create a slot, so two cannot overpay.
      match /receipts/{receiptId} {
        function isOwnPayment(receipt) {
          return isUser(receipt.authorId)
            && hasExactly([
              'invoiceId', 'invoiceNumber', 'customerId', 'customerName', 'slot', 'kind',
              'requestId', 'authorId', 'date', 'amount', 'method', 'settledTotal', 'cashReceipt',
              'isReversed', 'bookedAt'
            ])
            && receipt.kind == 'payment' && receipt.method in ['cash', 'bank']
            && receipt.amount is int && receipt.amount > 0
            && isText(receipt.requestId, 1, 128)
            && receipt.cashReceipt == null && receipt.isReversed == false
            && receipt.bookedAt == null;
        }

        function followsLastSlot(receipt) {
          let previous = companyRecord('receipts', receipt.invoiceId + '-' + string(receipt.slot - 1));
          return receipt.slot is int && receipt.settledTotal is int
            && receiptId == receipt.invoiceId + '-' + string(receipt.slot)
            && receipt.settledTotal
              == receipt.amount + (receipt.slot == 1 ? 0 : get(previous).data.settledTotal);
        }

        function fitsInvoice(receipt) {
          let invoice = get(companyRecord('invoices', receipt.invoiceId)).data;
          return invoice.isOpen
            && receipt.settledTotal <= invoice.grossTotal
            && receipt.date >= invoice.issueDate
            && receipt.invoiceNumber == invoice.fullNumber
            && receipt.customerId == invoice.customerId
            && receipt.customerName == invoice.buyer.name;
        }

        // Bucharest is at most three hours ahead of UTC.
        function isOpenPastDay(day) {
          let lockedThrough = company().lockedThrough;
          return isDay(day) && (lockedThrough == null || day > lockedThrough)
            && startOf(day) <= request.time + duration.value(3, 'h');
        }

        allow read: if isInside();
        allow create: if isInside() && isOwnPayment(incoming()) && followsLastSlot(incoming())
          && fitsInvoice(incoming()) && isOpenPastDay(incoming().date);
      }

      match /posts/{postId} {
        function isNewText(longest) {
          return isUser(incoming().authorId) && isText(incoming().text, 0, longest)
            && incoming().createdAt == request.time && incoming().editedAt == null;
        }

        function isEditedText(longest) {
          return isUser(resource.data.authorId) && changesOnly(['text', 'editedAt'])
            && isText(incoming().text, 0, longest) && incoming().editedAt == request.time;
        }

        function isMessage() {
          return incoming().kind == 'message' && (incoming().attachmentId == null
            ? incoming().text != ''
            : incoming().attachmentId.matches('[A-Za-z0-9_-]{1,128}'));
        }

        allow read: if isInside();
        allow create: if isNewText(2000) && isMessage()
          && hasExactly([
            'kind', 'authorId', 'text', 'attachmentId', 'createdAt', 'editedAt',
            'lastAt', 'lastBy', 'commentCount', 'reactions', 'firmId'
          ])
          && incoming().lastAt == request.time && isUser(incoming().lastBy)
          && incoming().commentCount == 0 && incoming().reactions == {}
          && incoming().firmId == null
          && isInside();
        allow update: if isEditedText(2000) && isMessage() && isInside();
        allow delete: if isUser(resource.data.authorId) && resource.data.kind == 'message'
          && isInside();

        match /comments/{commentId} {
          allow read: if isInside();
          allow create: if isNewText(1000) && incoming().text != ''
            && hasExactly(['authorId', 'text', 'createdAt', 'editedAt'])
            && exists(companyRecord('posts', postId))
            && isInside();
          allow update: if isEditedText(1000) && incoming().text != '' && isInside();
          allow delete: if isUser(resource.data.authorId) && isInside();
        }

        match /reactions/{userId} {
          allow read: if isInside();
          allow create, update: if isUser(userId) && hasExactly(['authorId', 'kind'])
            && incoming().authorId == userId && incoming().kind in ['like', 'thanks', 'done']
            && exists(companyRecord('posts', postId))
            && isInside();
          allow delete: if isUser(userId) && isInside();
        }
      }
    }
  }
}
