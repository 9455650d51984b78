rules_version = '2';

// Whatever no statement allows is denied, so a collection that is not listed is server-only.
// The numeric limits repeat domain/src/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Identity

    function isSignedIn() {
      return request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn()
        && request.auth.uid == userId;
    }

    function getGuardianship(watchId) {
      return get(/databases/$(database)/documents/guardianships/$(watchId + '_' + request.auth.uid)).data;
    }

    function isGuardian(watchId) {
      return isSignedIn()
        && getGuardianship(watchId).state == 'active';
    }

    function isPrimary(watchId) {
      return isGuardian(watchId)
        && getGuardianship(watchId).role == 'primary';
    }

    // Values. Reading a missing field, or calling a method of another type, denies the request.

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isUnchanged(field) {
      return request.resource.data.get(field, null) == resource.data.get(field, null);
    }

    function isInRange(value, minimum, maximum) {
      return value >= minimum
        && value <= maximum;
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int
        && isInRange(value, minimum, maximum);
    }

    function isList(value, maxSize) {
      return value is list
        && value.size() <= maxSize;
    }

    function isText(value, maxLength) {
      return value.trim() != ''
        && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 40);
    }

    function isPhoneE164(value) {
      return value.matches('[+][1-9][0-9]{5,14}');
    }

    function isIsoDateOrNull(value) {
      return value == null || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isMediaUri(value) {
      return value.matches('media/[A-Za-z0-9_-]{1,200}');
    }

    function isWeekdayList(value) {
      return isInRange(value.size(), 1, 7)
        && value.hasOnly([0, 1, 2, 3, 4, 5, 6]);
    }

    match /users/{userId} {
      function isNotificationSettings(settings) {
        return settings.keys().hasOnly(['geofences', 'watchStatus', 'messages'])
          && settings.geofences is bool
          && settings.watchStatus is bool
          && settings.messages is bool;
      }

      // Rules cannot iterate over a map, so a write changes at most one watch's marker.
      function isReadMarkerUpdate(markers, storedMarkers) {
        let newValues = markers.values().removeAll(storedMarkers.values());
        return markers.diff(storedMarkers).affectedKeys().size() <= 1
          && (newValues == [] || newValues[0] is timestamp);
      }

      function isUserUpdate(user) {
        return changesOnly(['displayName', 'notificationSettings', 'alertsReadAt', 'messagesReadAt'])
          && (isUnchanged('displayName') || isName(user.displayName))
          && (isUnchanged('alertsReadAt') || user.alertsReadAt is timestamp)
          && isNotificationSettings(user.notificationSettings)
          && isReadMarkerUpdate(user.messagesReadAt, resource.data.messagesReadAt);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && isUserUpdate(request.resource.data);

      match /pushTokens/{token} {
        allow read, delete: if isUser(userId);
        // The ID token of a deleted account stays valid for up to an hour.
        allow create, update: if isUser(userId)
          && exists(/databases/$(database)/documents/users/$(userId))
          && request.resource.data.keys().hasOnly(['updatedAt'])
          && request.resource.data.updatedAt is timestamp;
      }

      match /pushMessages/{pushMessageId} {
        allow read: if isUser(userId);
      }
    }

    match /guardianships/{guardianshipId} {
      allow read: if isUser(resource.data.userId);
      allow read: if isGuardian(resource.data.watchId);
    }

    match /accessRequests/{requestId} {
      allow read: if isUser(resource.data.requesterId);
      allow read: if isPrimary(resource.data.watchId);
    }

    match /watches/{watchId} {
      function isProfileUpdate(watch) {
        return changesOnly(['nickname', 'birthdate', 'simE164', 'photoUri', 'avatarId', 'timeZone'])
          && isName(watch.nickname)
          && isIsoDateOrNull(watch.birthdate)
          && isPhoneE164(watch.simE164)
          && (watch.photoUri == null || isMediaUri(watch.photoUri))
          && watch.avatarId in ['fox', 'bear', 'rabbit', 'koala']
          && watch.timeZone.matches('[A-Za-z][A-Za-z0-9_+/-]{1,63}');
      }

      allow get: if isGuardian(watchId);
      // Binding clears claimantId, so a claimant reads only what they typed.
      allow read: if isUser(resource.data.claimantId);
      allow update: if isPrimary(watchId)
        && isProfileUpdate(request.resource.data);

      match /{collectionId}/{documentId} {
        allow read: if isGuardian(watchId)
          && collectionId in ['alerts', 'auditEvents', 'commands', 'emergencyContacts', 'fixBuckets', 'geofences', 'media', 'messages', 'sosTests'];
      }

      match /geofences/{geofenceId} {
        function isExpectedArrival(arrival) {
          return arrival.keys().hasOnly(['minuteOfDay', 'weekdays', 'pausedUntil'])
            && isIntegerInRange(arrival.minuteOfDay, 0, 1439)
            && isWeekdayList(arrival.weekdays)
            && isIsoDateOrNull(arrival.pausedUntil);
        }

        function isOwnGeofence(geofence) {
          return geofence.keys().hasOnly(['ownerId', 'name', 'iconId', 'centerLat', 'centerLng', 'radiusM', 'trigger', 'enabled', 'expectedArrival', 'insideState', 'crossedAt', 'arrivalCheckAt', 'updatedAt'])
            && geofence.ownerId == request.auth.uid
            && isName(geofence.name)
            && geofence.get('iconId', 'pin') in ['home', 'school', 'park', 'sports', 'library', 'family', 'pin']
            && isInRange(geofence.centerLat, -90, 90)
            && isInRange(geofence.centerLng, -180, 180)
            && isIntegerInRange(geofence.radiusM, 100, 2000)
            && geofence.trigger in ['enter', 'leave', 'both']
            && geofence.enabled is bool
            && (geofence.get('expectedArrival', null) == null || isExpectedArrival(geofence.expectedArrival))
            && geofence.updatedAt == request.time;
        }

        // After a move, a resize or a re-enable, the stored insideState would raise a false alert.
        function keepsInsideState() {
          return isUnchanged('insideState')
            && isUnchanged('centerLat')
            && isUnchanged('centerLng')
            && isUnchanged('radiusM')
            && (resource.data.enabled || isUnchanged('enabled'));
        }

        allow create: if isGuardian(watchId)
          && isOwnGeofence(request.resource.data)
          && request.resource.data.insideState == 'unknown'
          && request.resource.data.get('crossedAt', null) == null
          && request.resource.data.get('arrivalCheckAt', null) in [null, request.time];
        allow update: if isGuardian(watchId)
          && isUnchanged('ownerId')
          && isOwnGeofence(request.resource.data)
          && (request.resource.data.insideState == 'unknown' || keepsInsideState())
          && isUnchanged('crossedAt')
          && (isUnchanged('arrivalCheckAt') || request.resource.data.arrivalCheckAt == request.time);
        allow delete: if isGuardian(watchId)
          && resource.data.ownerId == request.auth.uid;
      }

      match /messages/{messageId} {
        function isTextMessage(message) {
          return message.kind == 'text'
            && isText(message.text, 100)
            && message.get('audioUri', null) == null
            && message.get('durationS', null) == null
            && message.get('levels', []) == [];
        }

        // getAfter also sees a clip that the same transaction creates.
        function isOwnVoiceClip(mediaId) {
          let media = getAfter(/databases/$(database)/documents/watches/$(watchId)/media/$(mediaId)).data;
          return media.kind == 'voice'
            && media.ownerId == request.auth.uid;
        }

        function isVoiceMessage(message) {
          return message.kind == 'voice'
            && message.get('text', null) == null
            && isMediaUri(message.audioUri)
            && isOwnVoiceClip(message.audioUri.split('/')[1])
            && message.durationS > 0
            && message.durationS <= 15
            && isList(message.get('levels', []), 32);
        }

        function isNewMessage(message) {
          return message.keys().hasOnly(['senderType', 'senderUserId', 'kind', 'text', 'audioUri', 'durationS', 'levels', 'status', 'createdAt'])
            && message.senderType == 'guardian'
            && message.senderUserId == request.auth.uid
            && message.status == 'sent'
            && message.createdAt == request.time
            && (isTextMessage(message) || isVoiceMessage(message));
        }

        allow create: if isGuardian(watchId)
          && isNewMessage(request.resource.data);
      }

      match /media/{mediaId} {
        function isNewMedia(media, kind, mimeTypePattern) {
          return media.keys().hasOnly(['ownerId', 'kind', 'mimeType', 'contentBase64', 'createdAt'])
            && media.ownerId == request.auth.uid
            && media.kind == kind
            && media.mimeType.matches(mimeTypePattern)
            && isText(media.contentBase64, 700000)
            && media.createdAt == request.time;
        }

        allow create: if isGuardian(watchId)
          && isNewMedia(request.resource.data, 'voice', 'audio/[a-z0-9.;= -]{1,60}');
        allow create: if isPrimary(watchId)
          && isNewMedia(request.resource.data, 'photo', 'image/(jpeg|jpg|png|gif|webp|heic|heif)');
        allow delete: if isPrimary(watchId)
          && resource.data.kind == 'photo';
      }

      // Rules have no loops, so each list below is checked index by index.
      match /commands/{commandId} {
        function isNewCommand(command) {
          return command.keys().hasOnly(['ownerId', 'type', 'payload', 'state', 'createdAt', 'ackedAt'])
            && command.ownerId == request.auth.uid
            && command.state == 'queued'
            && command.createdAt == request.time
            && command.get('ackedAt', null) == null;
        }

        function isListenAllowed(payload) {
          return payload == {}
            && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.phoneE164 != null;
        }

        function isIntervalAllowed(payload) {
          return payload.keys().hasOnly(['locationIntervalMin'])
            && payload.locationIntervalMin in [1, 5, 10, 30];
        }

        function isSchoolModeRange(range) {
          return range.keys().hasOnly(['weekdays', 'startMinute', 'endMinute'])
            && isWeekdayList(range.weekdays)
            && isIntegerInRange(range.startMinute, 0, 1439)
            && isIntegerInRange(range.endMinute, range.startMinute + 1, 1440);
        }

        function isSchoolModeAllowed(payload) {
          let ranges = payload.ranges;
          return payload.keys().hasOnly(['enabled', 'ranges'])
            && payload.enabled is bool
            && isList(ranges, 4)
            && (ranges.size() <= 0 || isSchoolModeRange(ranges[0]))
            && (ranges.size() <= 1 || isSchoolModeRange(ranges[1]))
            && (ranges.size() <= 2 || isSchoolModeRange(ranges[2]))
            && (ranges.size() <= 3 || isSchoolModeRange(ranges[3]));
        }

        function isContactListAllowed(payload) {
          let phones = payload.phonesE164;
          return isPrimary(watchId)
            && payload.keys().hasOnly(['phonesE164'])
            && isList(phones, 3)
            && (phones.size() <= 0 || isPhoneE164(phones[0]))
            && (phones.size() <= 1 || isPhoneE164(phones[1]))
            && (phones.size() <= 2 || isPhoneE164(phones[2]));
        }

        // Shorter than hasOnly and isName: a request may evaluate only 1,000 expressions.
        function isCaller(caller) {
          return caller.size() == 2
            && caller.name.matches('.{1,40}')
            && isPhoneE164(caller.phoneE164);
        }

        function isCallerListAllowed(payload) {
          let callers = payload.callers;
          let count = callers.size();
          return isPrimary(watchId)
            && payload.keys().hasOnly(['enabled', 'callers'])
            && payload.enabled is bool
            && isList(callers, 20)
            && (count <= 0 || isCaller(callers[0]))
            && (count <= 1 || isCaller(callers[1]))
            && (count <= 2 || isCaller(callers[2]))
            && (count <= 3 || isCaller(callers[3]))
            && (count <= 4 || isCaller(callers[4]))
            && (count <= 5 || isCaller(callers[5]))
            && (count <= 6 || isCaller(callers[6]))
            && (count <= 7 || isCaller(callers[7]))
            && (count <= 8 || isCaller(callers[8]))
            && (count <= 9 || isCaller(callers[9]))
            && (count <= 10 || isCaller(callers[10]))
            && (count <= 11 || isCaller(callers[11]))
            && (count <= 12 || isCaller(callers[12]))
            && (count <= 13 || isCaller(callers[13]))
            && (count <= 14 || isCaller(callers[14]))
            && (count <= 15 || isCaller(callers[15]))
            && (count <= 16 || isCaller(callers[16]))
            && (count <= 17 || isCaller(callers[17]))
            && (count <= 18 || isCaller(callers[18]))
            && (count <= 19 || isCaller(callers[19]));
        }

        function isPayloadAllowed(type, payload) {
          return (type in ['locate', 'ring'] && payload == {})
            || (type == 'listen' && isListenAllowed(payload))
            || (type == 'set_interval' && isIntervalAllowed(payload))
            || (type == 'set_school_mode' && isSchoolModeAllowed(payload))
            || (type == 'set_contacts' && isContactListAllowed(payload))
            || (type == 'set_allowed_callers' && isCallerListAllowed(payload));
        }

        allow create: if isGuardian(watchId)
          && isNewCommand(request.resource.data)
          && isPayloadAllowed(request.resource.data.type, request.resource.data.payload);
      }
    }
  }
}
