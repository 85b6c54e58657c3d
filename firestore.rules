rules_version = '2';

// A path without an `allow` is denied. The Admin SDK bypasses these rules, so a collection
// without `allow write` is written only by the server. Times are epoch milliseconds.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function hasValidNames(data) {
      return isText(data.displayName, 2, 30) && (data.boatName == null || isText(data.boatName, 1, 30));
    }

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function isActiveOwner(userId) {
      return isOwner(userId) && !exists(/databases/$(database)/documents/accountDeletions/$(userId));
    }

    match /users/{userId} {
      function isValidNewUser(user) {
        return hasExactKeys(user, ['id', 'authSubject', 'displayName', 'boatName', 'boatPhotoUrl',
            'plan', 'planExpiresAt', 'visibility', 'safetyAckAt', 'createdAt'])
          && user.id == userId && user.authSubject == userId && hasValidNames(user)
          && user.plan == 'free' && user.planExpiresAt == null && user.boatPhotoUrl == null
          && user.visibility in ['visible', 'crew', 'hidden']
          && user.safetyAckAt is int && user.createdAt is int;
      }

      allow get: if isOwner(userId);
      allow create: if isActiveOwner(userId) && isValidNewUser(request.resource.data);
      // `visibility` changes through `setVisibility`, together with the stored position.
      allow update: if isOwner(userId) && hasValidNames(request.resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName', 'boatName']);

      match /trips/{tripId} {
        function isValidTrip(trip) {
          return hasExactKeys(trip, ['id', 'userId', 'state', 'mode', 'startedAt', 'endedAt',
              'distanceNm', 'maxSpeedMph', 'pointCount', 'title', 'thumbnailPath'])
            && trip.id == tripId && trip.userId == userId && trip.startedAt is int
            && ((trip.state == 'active' && trip.endedAt == null)
              || (trip.state == 'ended' && trip.endedAt is int && trip.endedAt >= trip.startedAt))
            && isInRange(trip.distanceNm, 0, 1000000) && isInRange(trip.maxSpeedMph, 0, 1000)
            && trip.pointCount is int && trip.pointCount >= 0
            && (trip.title == null || isText(trip.title, 1, 200))
            && isText(trip.thumbnailPath, 0, 1000);
        }

        allow read, delete: if isOwner(userId);
        allow create: if isActiveOwner(userId) && isValidTrip(request.resource.data)
          && request.resource.data.mode == 'foreground';
        // Only the server changes `mode`, and a late retry cannot reopen an ended trip.
        allow update: if isOwner(userId) && isValidTrip(request.resource.data)
          && request.resource.data.mode == resource.data.mode
          && request.resource.data.state in [resource.data.state, 'ended'];

        match /trackChunks/{chunkIndex} {
          function isValidPoint(point) {
            return hasExactKeys(point, ['seq', 'lat', 'lon', 'speedMph', 'recordedAt', 'isSegmentStart'])
              && isInRange(point.lat, -90, 90) && isInRange(point.lon, -180, 180)
              && isInRange(point.speedMph, 0, 1000)
              && point.seq is int && point.recordedAt is int && point.isSegmentStart is bool;
          }

          // Rules have no loops, so they check every key but only two of the points.
          function isValidChunk(chunk) {
            let points = chunk.points.values();
            return hasExactKeys(chunk, ['tripId', 'chunkIndex', 'points']) && chunk.tripId == tripId
              && chunk.chunkIndex is int && string(chunk.chunkIndex) == chunkIndex
              && points.size() <= 240 && chunk.points.keys().join(',').matches('[0-9,]+')
              && isValidPoint(points[0]) && isValidPoint(points[points.size() - 1]);
          }

          allow read, delete: if isOwner(userId);
          // Queued points of a deleted trip are refused, so that it stays deleted.
          allow create, update: if isActiveOwner(userId) && isValidChunk(request.resource.data)
            && exists(/databases/$(database)/documents/users/$(userId)/trips/$(tripId));
        }
      }

      match /incomingSosAlerts/{alertId} {
        allow read: if isOwner(userId);
      }

      match /pushDevices/{deviceToken} {
        function isValidDevice(device) {
          return hasExactKeys(device, ['userId', 'platform', 'deviceToken', 'endpointId'])
            && device.userId == userId && device.platform in ['ios', 'android']
            && isText(device.endpointId, 1, 64) && device.deviceToken == deviceToken
            && deviceToken == userId + '.' + device.endpointId;
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isActiveOwner(userId) && isValidDevice(request.resource.data);

        match /pushMessages/{eventId} {
          allow read: if isOwner(userId);
        }
      }
    }

    match /positions/{userId} {
      function isSharingNow(member) {
        let endsAt = member.get('sharingEndsAt', null);
        return member.isSharingWithOwner == true && (endsAt == null || request.time.toMillis() < endsAt);
      }

      function isSharedWithCaller() {
        let memberPath = /databases/$(database)/documents/crews/$(request.auth.uid)/members/$(userId);
        return exists(memberPath) && isSharingNow(get(memberPath).data);
      }

      // Allows only a limited query of named cells, for visible boats, with a cutoff at most
      // 20 minutes old: the 10-minute nearby window plus time to resubscribe.
      function isNearbyQuery() {
        return resource.data.geohashCell.size() == 5 && request.query.limit <= 50
          && resource.data.visibility == 'visible'
          && resource.data.recordedAt >= request.time.toMillis() - 20 * 60 * 1000;
      }

      function isValidPosition(position) {
        return hasExactKeys(position, ['userId', 'displayName', 'boatName', 'visibility', 'lat', 'lon',
            'speedMph', 'headingDeg', 'accuracyM', 'recordedAt', 'tripId', 'geohash', 'geohashCell'])
          && position.userId == userId && hasValidNames(position)
          && position.visibility == getUser(userId).visibility
          && isInRange(position.lat, -90, 90) && isInRange(position.lon, -180, 180)
          && isInRange(position.speedMph, 0, 1000) && isInRange(position.accuracyM, 0, 100000)
          && (position.headingDeg == null || isInRange(position.headingDeg, 0, 360))
          && (position.tripId == null || isText(position.tripId, 1, 128))
          && isText(position.geohash, 9, 9) && position.geohashCell == position.geohash[0:5]
          && position.recordedAt is int
          && position.recordedAt <= request.time.toMillis() + 2 * 60 * 1000;
      }

      allow get: if isOwner(userId) || (isSignedIn() && isSharedWithCaller());
      allow list: if isSignedIn() && isNearbyQuery();
      allow create: if isOwner(userId) && isValidPosition(request.resource.data);
      allow update: if isOwner(userId) && isValidPosition(request.resource.data)
        && request.resource.data.recordedAt >= resource.data.recordedAt;
      allow delete: if isOwner(userId);
    }

    match /crews/{ownerId} {
      allow get: if isOwner(ownerId);

      match /members/{memberId} {
        allow read: if isOwner(ownerId);
      }
    }

    match /sosAlerts/{alertId} {
      allow read: if isOwner(resource.data.senderId);
      allow get: if isSignedIn()
        && exists(/databases/$(database)/documents/users/$(request.auth.uid)/incomingSosAlerts/$(alertId));

      match /acks/{userId} {
        allow get: if isOwner(userId);
        allow read: if isOwner(get(/databases/$(database)/documents/sosAlerts/$(alertId)).data.senderId);
      }
    }

    match /floatPlans/{planId} {
      allow read: if isOwner(resource.data.userId);
      // `watcherIds` copies `notifyUserIds` from activation until a day after closing, and is otherwise empty.
      allow read: if isSignedIn() && request.auth.uid in resource.data.watcherIds;
    }

    match /shareLinks/{linkId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /safetyAlerts/{alertId} {
      allow read: if isSignedIn();
    }

    match /weatherObservations/{stationId} {
      allow read: if isSignedIn();
    }

    match /weatherImports/{feedName} {
      allow read: if isSignedIn();
    }

    match /hazardReports/{alertId} {
      allow read: if isOwner(resource.data.reporterId);
    }
  }
}
