<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
      <!-- release.gradle generates the string from serverUrl in app.json. -->
      <meta-data android:name="asset_statements" android:resource="@string/asset_statements" />
    </application>
</manifest>
