<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Keeps network access out of a release even if a library's manifest requests it. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
